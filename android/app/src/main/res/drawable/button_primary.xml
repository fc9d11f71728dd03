<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/pressed_on_primary">
    <item>
        <shape>
            <solid android:color="@color/button_primary_fill" />
            <corners android:radius="@dimen/control_radius" />
        </shape>
    </item>
</ripple>
