<!-- The mark with its rings cut out, since Android draws only this icon's alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path
    android:fillColor="@android:color/white"
    android:fillType="evenOdd"
    android:pathData="M50,2 L64,16 H84 V36 L98,50 L84,64 V84 H64 L50,98 L36,84 H16 V64 L2,50 L16,36 V16 H36 Z
      M50,34.44 A18.5,18.5 0 1 0 50,65.56 A18.5,18.5 0 1 0 50,34.44 Z
      M45.35,38.7 A12.5,12.5 0 1 0 45.35,61.3 A18.5,18.5 0 0 1 45.35,38.7 Z
      M54.65,38.7 A12.5,12.5 0 1 1 54.65,61.3 A18.5,18.5 0 0 0 54.65,38.7 Z
      M50,42.5 A12.5,12.5 0 0 1 50,57.5 A12.5,12.5 0 0 1 50,42.5 Z" />
</vector>
