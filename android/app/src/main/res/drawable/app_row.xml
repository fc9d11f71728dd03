<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/pressed">
    <item>
        <selector>
            <item android:state_checked="true">
                <shape>
                    <solid android:color="@color/primary_tint" />
                    <corners android:radius="@dimen/panel_radius" />
                </shape>
            </item>
            <item>
                <shape>
                    <solid android:color="@color/surface" />
                    <stroke android:width="1dp" android:color="@color/outline" />
                    <corners android:radius="@dimen/panel_radius" />
                </shape>
            </item>
        </selector>
    </item>
</ripple>
