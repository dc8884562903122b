# The native half of quickjs-kt looks these classes up by name, and its own rules omit some.
-keep class com.dokar.quickjs.** { *; }
-keep class kotlin.UByteArray { *; }
