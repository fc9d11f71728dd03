<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/surface_raised" />
    <corners android:radius="@dimen/control_radius" />
</shape>
