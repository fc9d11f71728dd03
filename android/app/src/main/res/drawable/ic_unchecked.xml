<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="36dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="24">
    <path
        android:pathData="M12.75 12a11.25 11.25 0 1 0 22.5 0a11.25 11.25 0 1 0 -22.5 0z"
        android:strokeColor="@color/control_outline"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.5" />
</vector>
