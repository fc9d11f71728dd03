<!-- The reminder refers to this icon by name. Its lines are thicker than the launcher icon's, for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillAlpha="0.75"
        android:pathData="M12 1.5L2 14h11.7l-2.6-4.7z" />
    <path android:fillColor="#FFFFFF" android:pathData="M12 1.5L22 14h-8.3l-2.6-4.7z" />
    <path
        android:pathData="M5 17h14"
        android:strokeAlpha="1"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M9 21h6"
        android:strokeAlpha="0.75"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
</vector>
