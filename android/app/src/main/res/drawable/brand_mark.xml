<!-- The mark of src/components/BrandMark.jsx. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="120dp"
  android:height="120dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <path
    android:fillColor="@android:color/white"
    android:pathData="M16,16 H84 V84 H16 Z M50,2 L98,50 L50,98 L2,50 Z"
    android:strokeColor="@android:color/white"
    android:strokeLineJoin="round"
    android:strokeWidth="3" />
  <path
    android:pathData="M28.5,50 a13,13 0 1 0 26,0 a13,13 0 1 0 -26,0 Z M45.5,50 a13,13 0 1 0 26,0 a13,13 0 1 0 -26,0 Z"
    android:strokeColor="@color/accent_on_light"
    android:strokeWidth="4.2" />
</vector>
