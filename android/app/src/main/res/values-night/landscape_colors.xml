<resources>
    <color name="landscape_sky_high">#12283A</color>
    <color name="landscape_sky_middle">#3C5F6E</color>
    <color name="landscape_sky_low">#E0A574</color>
    <color name="landscape_sun">#FFE3B3</color>
    <color name="landscape_far_ridge">#40606F</color>
    <color name="landscape_mountain_shade">#1A3442</color>
    <color name="landscape_mountain_light">#3F6672</color>
    <color name="landscape_snow_shade">#7F9FB0</color>
    <color name="landscape_snow_light">#F8DDC0</color>
    <color name="landscape_shore">#10222C</color>
    <color name="landscape_ripple">#FFE3B3</color>
    <color name="landscape_star">#8CFFFFFF</color>
    <color name="landscape_water_top">#4D0B0E11</color>
    <color name="landscape_water_middle">#AD0B0E11</color>
    <color name="landscape_fade_end">#000B0E11</color>
</resources>
