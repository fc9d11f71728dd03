<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:state_focused="true">
        <shape>
            <solid android:color="@color/surface" />
            <stroke android:width="2dp" android:color="@color/primary" />
            <corners android:radius="@dimen/control_radius" />
        </shape>
    </item>
    <item>
        <shape>
            <solid android:color="@color/surface" />
            <stroke android:width="1dp" android:color="@color/control_outline" />
            <corners android:radius="@dimen/control_radius" />
        </shape>
    </item>
</selector>
