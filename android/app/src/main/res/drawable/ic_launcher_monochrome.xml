<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:fillAlpha="0.7" android:pathData="M54 27L31 56h27l-6-11z" />
    <path android:fillColor="#FFFFFF" android:pathData="M54 27l23 29H58l-6-11z" />
    <path
        android:pathData="M36.6 61.6h34.8"
        android:strokeAlpha="0.85"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.2" />
    <path
        android:pathData="M43.6 68.6h20.8"
        android:strokeAlpha="0.6"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.2" />
    <path
        android:pathData="M50.6 75.6h6.8"
        android:strokeAlpha="0.38"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.2" />
</vector>
