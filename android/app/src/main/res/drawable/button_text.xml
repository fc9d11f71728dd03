<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/pressed">
    <item android:id="@android:id/mask">
        <shape>
            <solid android:color="@color/surface" />
            <corners android:radius="@dimen/control_radius" />
        </shape>
    </item>
</ripple>
