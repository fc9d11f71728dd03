<!-- The chip is activated when the daily limit is reached. -->
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:color="@color/warning" android:state_activated="true" />
    <item android:color="@color/primary" />
</selector>
