<!-- Blends the illustration into the background when a short window crops it. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:height="16dp" android:gravity="top|fill_horizontal">
        <shape>
            <gradient
                android:angle="270"
                android:endColor="@color/landscape_fade_end"
                android:startColor="@color/background" />
        </shape>
    </item>
    <item android:height="40dp" android:gravity="bottom|fill_horizontal">
        <shape>
            <gradient
                android:angle="90"
                android:endColor="@color/landscape_fade_end"
                android:startColor="@color/background" />
        </shape>
    </item>
</layer-list>
