<!-- Android 12 draws this at 288dp. The inset leaves 120dp for the mark, as in launch_screen. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
  android:drawable="@drawable/brand_mark"
  android:inset="29.17%" />
