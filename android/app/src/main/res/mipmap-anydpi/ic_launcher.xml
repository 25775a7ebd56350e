<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@drawable/ic_launcher_background" />
  <foreground>
    <inset android:drawable="@drawable/brand_mark" android:inset="26%" />
  </foreground>
  <monochrome>
    <inset android:drawable="@drawable/ic_notification" android:inset="26%" />
  </monochrome>
</adaptive-icon>
