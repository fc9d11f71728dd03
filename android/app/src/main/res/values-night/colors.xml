<resources>
    <color name="background">#0B0E11</color>
    <color name="surface">#14181D</color>
    <color name="surface_raised">#1D232A</color>
    <color name="outline">#28303A</color>
    <color name="control_outline">#66727F</color>
    <color name="text_primary">#EEF1F4</color>
    <color name="text_secondary">#9AA5B1</color>
    <color name="primary">#7ADBCE</color>
    <color name="on_primary">#04211D</color>
    <color name="primary_tint">#152B2B</color>
    <color name="warning">#F2B866</color>
    <color name="warning_tint">#2B2417</color>
    <color name="pressed">#29EEF1F4</color>
    <color name="pressed_on_primary">#3D04211D</color>
</resources>
