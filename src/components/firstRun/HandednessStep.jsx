import useProfile from '../../hooks/useProfile';
import useReportedAction from '../../hooks/useReportedAction';
import HandednessPicker from '../settings/HandednessPicker';
import RacketArmIllustration from './RacketArmIllustration';
import StepLayout from './StepLayout';

const HandednessStep = ({ onNext }) => {
  const { profile, updateProfile } = useProfile();
  const saveHandedness = useReportedAction((handedness) => updateProfile({ handedness }));
  return (
    <StepLayout
      illustration={<RacketArmIllustration handedness={profile.handedness} />}
      title="Wear it on your racket arm"
      message="The watch can only feel the arm that swings. Which hand do you play with?"
      action={{ label: 'Continue', onPress: onNext }}
    >
      <HandednessPicker handedness={profile.handedness} onChange={saveHandedness} />
    </StepLayout>
  );
};

export default HandednessStep;
