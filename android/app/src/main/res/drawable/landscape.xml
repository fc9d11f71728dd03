<!-- From design/landscape-light.svg and landscape-dark.svg, which differ only in color. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="390dp"
    android:height="340dp"
    android:viewportWidth="390"
    android:viewportHeight="340">
    <path android:pathData="M0 0h390v200h-390z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="0"
                android:startY="0"
                android:endX="0"
                android:endY="200">
                <item android:color="@color/background" android:offset="0" />
                <item android:color="@color/landscape_sky_high" android:offset="0.36" />
                <item android:color="@color/landscape_sky_middle" android:offset="0.62" />
                <item android:color="@color/landscape_sky_low" android:offset="0.88" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:fillColor="@color/landscape_sun"
        android:pathData="M275 150a17 17 0 1 0 34 0a17 17 0 1 0 -34 0z" />
    <path
        android:fillColor="@color/landscape_far_ridge"
        android:pathData="M0 200V160l26-14 22 9 34-27 38 30 130 14 28-12 20 7 40-33 24 17 28-9v58z" />
    <path
        android:fillColor="@color/landscape_mountain_shade"
        android:pathData="M58 200l52-52 14 5 36-52 10 3 25-42 27 43 9 4 31 49 12 4 44 38z" />
    <path
        android:fillColor="@color/landscape_mountain_light"
        android:pathData="M195 62l27 43 9 4 31 49 12 4 44 38h-92l-19-36 8-22-21-30 6-20z" />
    <path
        android:fillColor="@color/landscape_snow_shade"
        android:pathData="M195 62l5 30-6 20-8-9-9 17-7-16z" />
    <path
        android:fillColor="@color/landscape_snow_light"
        android:pathData="M195 62l27 43-3 15-10-15-6 14-9-7 6-20z" />
    <path
        android:fillColor="@color/landscape_shore"
        android:pathData="M0 200v-34l24 4 30 13 28 3 58 14zM390 200v-28l-30 5-26 11-30 4-34 8z" />
    <path
        android:fillColor="@color/landscape_star"
        android:pathData="M33 58a1 1 0 1 0 2 0a1 1 0 1 0 -2 0z" />
    <path
        android:fillColor="@color/landscape_star"
        android:pathData="M77.3 92a0.7 0.7 0 1 0 1.4 0a0.7 0.7 0 1 0 -1.4 0z" />
    <path
        android:fillColor="@color/landscape_star"
        android:pathData="M117 40a1 1 0 1 0 2 0a1 1 0 1 0 -2 0z" />
    <path
        android:fillColor="@color/landscape_star"
        android:pathData="M261.3 52a0.7 0.7 0 1 0 1.4 0a0.7 0.7 0 1 0 -1.4 0z" />
    <path
        android:fillColor="@color/landscape_star"
        android:pathData="M317 84a1 1 0 1 0 2 0a1 1 0 1 0 -2 0z" />
    <path
        android:fillColor="@color/landscape_star"
        android:pathData="M355.3 44a0.7 0.7 0 1 0 1.4 0a0.7 0.7 0 1 0 -1.4 0z" />
    <path
        android:fillColor="@color/landscape_star"
        android:pathData="M147 72a1 1 0 1 0 2 0a1 1 0 1 0 -2 0z" />
    <!-- The mirrored scene. A vector drawable cannot reference a group twice. -->
    <group android:scaleY="-0.8" android:translateY="360">
        <path android:pathData="M0 0h390v200h-390z">
            <aapt:attr name="android:fillColor">
                <gradient
                    android:type="linear"
                    android:startX="0"
                    android:startY="0"
                    android:endX="0"
                    android:endY="200">
                    <item android:color="@color/background" android:offset="0" />
                    <item android:color="@color/landscape_sky_high" android:offset="0.36" />
                    <item android:color="@color/landscape_sky_middle" android:offset="0.62" />
                    <item android:color="@color/landscape_sky_low" android:offset="0.88" />
                </gradient>
            </aapt:attr>
        </path>
        <path
            android:fillColor="@color/landscape_sun"
            android:pathData="M275 150a17 17 0 1 0 34 0a17 17 0 1 0 -34 0z" />
        <path
            android:fillColor="@color/landscape_far_ridge"
            android:pathData="M0 200V160l26-14 22 9 34-27 38 30 130 14 28-12 20 7 40-33 24 17 28-9v58z" />
        <path
            android:fillColor="@color/landscape_mountain_shade"
            android:pathData="M58 200l52-52 14 5 36-52 10 3 25-42 27 43 9 4 31 49 12 4 44 38z" />
        <path
            android:fillColor="@color/landscape_mountain_light"
            android:pathData="M195 62l27 43 9 4 31 49 12 4 44 38h-92l-19-36 8-22-21-30 6-20z" />
        <path
            android:fillColor="@color/landscape_snow_shade"
            android:pathData="M195 62l5 30-6 20-8-9-9 17-7-16z" />
        <path
            android:fillColor="@color/landscape_snow_light"
            android:pathData="M195 62l27 43-3 15-10-15-6 14-9-7 6-20z" />
        <path
            android:fillColor="@color/landscape_shore"
            android:pathData="M0 200v-34l24 4 30 13 28 3 58 14zM390 200v-28l-30 5-26 11-30 4-34 8z" />
    </group>
    <path android:pathData="M0 200h390v140h-390z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="0"
                android:startY="200"
                android:endX="0"
                android:endY="340">
                <item android:color="@color/landscape_water_top" android:offset="0" />
                <item android:color="@color/landscape_water_middle" android:offset="0.5" />
                <item android:color="@color/background" android:offset="0.96" />
            </gradient>
        </aapt:attr>
    </path>
    <path
        android:pathData="M270.6 212.6h42.8"
        android:strokeAlpha="0.5"
        android:strokeColor="@color/landscape_ripple"
        android:strokeLineCap="round"
        android:strokeWidth="1.2" />
    <path
        android:pathData="M279.6 220.6h25.8"
        android:strokeAlpha="0.4"
        android:strokeColor="@color/landscape_ripple"
        android:strokeLineCap="round"
        android:strokeWidth="1.2" />
    <path
        android:pathData="M58.6 216.6h48.8"
        android:strokeAlpha="0.18"
        android:strokeColor="@color/landscape_ripple"
        android:strokeLineCap="round"
        android:strokeWidth="1.2" />
    <path
        android:pathData="M150.6 230.6h68.8"
        android:strokeAlpha="0.14"
        android:strokeColor="@color/landscape_ripple"
        android:strokeLineCap="round"
        android:strokeWidth="1.2" />
    <path
        android:pathData="M262.6 262.6h56.8"
        android:strokeAlpha="0.16"
        android:strokeColor="@color/landscape_ripple"
        android:strokeLineCap="round"
        android:strokeWidth="1.2" />
    <path
        android:pathData="M96.6 250.6h34.8"
        android:strokeAlpha="0.1"
        android:strokeColor="@color/landscape_ripple"
        android:strokeLineCap="round"
        android:strokeWidth="1.2" />
</vector>
