<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/pressed">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/surface" />
            <stroke android:width="1dp" android:color="@color/outline" />
        </shape>
    </item>
</ripple>
