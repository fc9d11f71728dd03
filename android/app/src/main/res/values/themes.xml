<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
        <item name="colorBackgroundFloating">@color/surface</item>
        <item name="dialogCornerRadius">26dp</item>
        <item name="android:colorBackground">@color/background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:statusBarColor">@color/background</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <!-- Android 12 and later draw the launcher icon themselves. Earlier versions show the window background. -->
    <style name="LaunchTheme" parent="@style/AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>

    <!-- A service inflates platform widgets, not AppCompat's. The color resources follow the system theme. -->
    <style name="ShieldTheme" parent="@android:style/Theme.Material.NoActionBar">
        <item name="android:colorControlNormal">@color/control_outline</item>
        <item name="android:colorEdgeEffect">@color/primary</item>
    </style>
</resources>
