<!-- The chip is activated when the daily limit is reached. -->
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:state_activated="true">
        <shape>
            <solid android:color="@color/warning_tint" />
            <corners android:radius="100dp" />
        </shape>
    </item>
    <item>
        <shape>
            <solid android:color="@color/primary_tint" />
            <corners android:radius="100dp" />
        </shape>
    </item>
</selector>
