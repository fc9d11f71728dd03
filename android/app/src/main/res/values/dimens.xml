<resources>
    <dimen name="screen_margin">20dp</dimen>
    <dimen name="gap">12dp</dimen>
    <dimen name="control_radius">14dp</dimen>
    <dimen name="panel_radius">16dp</dimen>
    <dimen name="touch_target">48dp</dimen>
    <dimen name="app_icon_size">40dp</dimen>
    <dimen name="max_content_width">440dp</dimen>
</resources>
