<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:color="@color/surface_raised" android:state_enabled="false" />
    <item android:color="@color/primary" />
</selector>
