<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Featherturn</string>

    <string name="notification_channel">Session in progress</string>
    <string name="notification_running">Counting swings</string>
    <string name="notification_paused">Session paused</string>

    <string name="start">Start</string>
    <string name="starting">Starting…</string>
    <string name="racket_arm_right">Wear on racket arm: right</string>
    <string name="racket_arm_left">Wear on racket arm: left</string>
    <string name="feedback">Feedback</string>
    <string name="feedback_on">Feedback on</string>
    <string name="feedback_off">Feedback off</string>
    <plurals name="last_swing_count">
        <item quantity="one">Last: %d swing</item>
        <item quantity="other">Last: %d swings</item>
    </plurals>
    <plurals name="queued_session_count">
        <item quantity="one">%d session to send</item>
        <item quantity="other">%d sessions to send</item>
    </plurals>

    <string name="no_value">—</string>
    <string name="unit_forehand">FH</string>
    <string name="unit_backhand">BH</string>
    <string name="unit_speed">km/h</string>
    <string name="unit_max_speed">km/h max</string>
    <string name="unit_calories">kcal</string>
    <string name="percent">%d%%</string>
    <string name="minutes">%d min</string>
    <string name="seconds">%d s</string>
    <string name="no_swing_yet">Ready to swing</string>
    <string name="paused">Paused</string>

    <string name="end">End</string>
    <string name="pause">Pause</string>
    <string name="resume">Resume</string>
    <string name="resuming">Resuming…</string>

    <string name="confirm_end_title">End session?</string>
    <string name="confirm_end_message">It will be saved and sent to your phone.</string>
    <string name="confirm_discard_title">Discard session?</string>
    <string name="confirm_discard_message">It’s too short to save and has no swings.</string>

    <plurals name="summary_caption">
        <item quantity="one">swing · %s</item>
        <item quantity="other">swings · %s</item>
    </plurals>
    <string name="sync_queued">Queued</string>
    <string name="sync_queued_hint">Keep your phone nearby and open Featherturn on it.</string>
    <string name="sync_sent">Sent</string>
    <string name="sync_rejected">Not imported</string>
    <string name="sync_rejected_hint">Update Featherturn on your phone. The session stays on this watch.</string>
    <string name="done">Done</string>

    <string name="permission_denied_title">Allow activity</string>
    <string name="permission_denied_message">Turn on Physical activity to count swings.</string>
    <string name="start_failed_title">Couldn’t start</string>
    <string name="start_failed_message">End any other workout, then try again.</string>
    <string name="workout_interrupted_title">Workout stopped</string>
    <string name="workout_interrupted_message">Another workout may have taken over. Your swings are kept.</string>
    <string name="recovered_title">Session recovered</string>
    <string name="recovered_message">Featherturn closed while you were playing. Your swings are kept.</string>
    <string name="storage_full_title">Storage full</string>
    <string name="storage_full_message">Your session isn’t saved yet. Free some space on this watch.</string>
    <string name="heart_rate_denied_title">No heart rate</string>
    <string name="heart_rate_denied_message">Allow it in Settings to record it in your next session.</string>
    <string name="open_settings">Settings</string>

    <!-- Read by TalkBack. -->
    <plurals name="swing_count_description">
        <item quantity="one">%d swing</item>
        <item quantity="other">%d swings</item>
    </plurals>
    <string name="forehand_description">%d forehand</string>
    <string name="backhand_description">%d backhand</string>
    <string name="active_time_description">Time played: %s</string>
    <string name="speed_description">Last swing: %d kilometres per hour</string>
    <string name="max_speed_description">Fastest swing: %d kilometres per hour</string>
    <string name="no_speed_description">No swing speed</string>
    <string name="heart_rate_description">Heart rate: %d</string>
    <string name="no_heart_rate_description">No heart rate</string>
    <string name="calories_description">%d kilocalories</string>
    <string name="pronation_description">%d percent of swings pronated</string>
    <string name="no_pronation_description">No pronation rate</string>
    <string name="recent_verdicts_description">Good turns in recent swings: %1$d of %2$d</string>
</resources>
