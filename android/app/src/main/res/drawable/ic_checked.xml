<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="36dp"
    android:height="24dp"
    android:viewportWidth="36"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/primary"
        android:pathData="M12 12a12 12 0 1 0 24 0a12 12 0 1 0 -24 0z" />
    <path
        android:pathData="M29 8.5l-6.8 7-3.2-3.2"
        android:strokeColor="@color/on_primary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
