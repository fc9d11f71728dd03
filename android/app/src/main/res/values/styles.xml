<resources>
    <style name="DisplayText" parent="">
        <item name="android:lineSpacingMultiplier">1.11</item>
        <item name="android:textColor">@color/text_primary</item>
        <item name="android:textSize">36sp</item>
    </style>

    <style name="TitleText" parent="@style/DisplayText">
        <item name="android:lineSpacingMultiplier">1.2</item>
        <item name="android:textSize">24sp</item>
    </style>

    <style name="BodyText" parent="">
        <item name="android:includeFontPadding">false</item>
        <item name="android:lineSpacingMultiplier">1.19</item>
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="CaptionText" parent="@style/BodyText">
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="OverlineText" parent="@style/BodyText">
        <item name="android:letterSpacing">0.08</item>
        <item name="android:textAllCaps">true</item>
        <item name="android:textSize">11sp</item>
    </style>

    <style name="TextButton" parent="@android:style/Widget.Material.Button.Borderless">
        <item name="android:background">@drawable/button_text</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:minHeight">@dimen/touch_target</item>
        <item name="android:paddingHorizontal">@dimen/gap</item>
        <item name="android:paddingVertical">8dp</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/primary</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="PrimaryButton" parent="@style/TextButton">
        <item name="android:background">@drawable/button_primary</item>
        <item name="android:minHeight">54dp</item>
        <item name="android:textColor">@color/button_primary_text</item>
    </style>
</resources>
