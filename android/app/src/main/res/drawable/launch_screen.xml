<!-- Matches src/components/BrandCover.jsx, which is the app's first frame. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/launch_background" />
  <item
    android:width="120dp"
    android:height="120dp"
    android:drawable="@drawable/brand_mark"
    android:gravity="center" />
</layer-list>
