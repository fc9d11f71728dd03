<resources>
    <color name="background">#F4F6F7</color>
    <color name="surface">#FFFFFF</color>
    <color name="surface_raised">#EAEEF0</color>
    <color name="outline">#DCE2E6</color>
    <color name="control_outline">#7C8894</color>
    <color name="text_primary">#10161B</color>
    <color name="text_secondary">#55616C</color>
    <color name="primary">#0A6A62</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="primary_tint">#DDF0ED</color>
    <color name="warning">#8F5406</color>
    <color name="warning_tint">#FBEEDA</color>
    <color name="pressed">#2910161B</color>
    <color name="pressed_on_primary">#3DFFFFFF</color>
</resources>
