<resources>
    <color name="landscape_sky_high">#D3E7EE</color>
    <color name="landscape_sky_middle">#D9E9E6</color>
    <color name="landscape_sky_low">#FBD9AE</color>
    <color name="landscape_sun">#FFF8E8</color>
    <color name="landscape_far_ridge">#A9C5CC</color>
    <color name="landscape_mountain_shade">#54808D</color>
    <color name="landscape_mountain_light">#8DB3B8</color>
    <color name="landscape_snow_shade">#C9DDE6</color>
    <color name="landscape_snow_light">#FFFFFF</color>
    <color name="landscape_shore">#3D6A74</color>
    <color name="landscape_ripple">#FFFFFF</color>
    <color name="landscape_star">#00FFFFFF</color>
    <color name="landscape_water_top">#4DF4F6F7</color>
    <color name="landscape_water_middle">#ADF4F6F7</color>
    <color name="landscape_fade_end">#00F4F6F7</color>
</resources>
