<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <gradient
    android:angle="315"
    android:endColor="@color/brand_gradient_end"
    android:startColor="@color/brand_gradient_start" />
</shape>
