<resources>
    <string name="app_name">Tarn</string>

    <string name="service_summary">Pauses the apps you pick</string>
    <string name="service_description">Tarn uses this service to see which app is on the screen, so that it can show your goal over the apps you chose to block. It doesn’t read your messages, your feed or what you type. Which apps you open never leaves this phone.</string>

    <string name="shield_title">Face your goal first</string>
    <!-- The isolates keep a right-to-left goal title from reordering the rest of the line. -->
    <string name="shield_goal">\u2068%1$s\u2069 · %2$s</string>
    <string name="shield_start">Start reflection</string>
    <string name="shield_close">Close</string>

    <string name="picker_title">Choose apps</string>
    <string name="picker_count">%1$d selected</string>
    <string name="picker_cancel">Cancel</string>
    <string name="picker_done">Done</string>
    <string name="picker_search">Search apps</string>
    <string name="picker_clear_search">Clear search</string>
    <string name="picker_select_all">Select all</string>
    <string name="picker_clear">Clear all</string>
    <string name="picker_category_action">%1$s in %2$s</string>
    <string name="picker_loading_title">Finding your apps</string>
    <string name="picker_loading_message">The list stays on this phone.</string>
    <string name="picker_no_results_title">No apps found</string>
    <string name="picker_no_results_message">Try another name. Phone, Settings and other essentials are never blocked, so they aren’t listed.</string>
    <string name="picker_error_title">Can’t list your apps</string>
    <string name="picker_error_message">Your selection hasn’t changed.</string>
    <string name="picker_retry">Try again</string>
    <string name="picker_discard_title">Discard your changes?</string>
    <string name="picker_discard_message">Your selection will stay as it was.</string>
    <string name="picker_discard">Discard</string>
    <string name="picker_keep_choosing">Keep choosing</string>

    <string name="category_social">Social</string>
    <string name="category_video">Video</string>
    <string name="category_games">Games</string>
    <string name="category_news">News</string>
    <string name="category_audio">Music and audio</string>
    <string name="category_photos">Photos</string>
    <string name="category_productivity">Productivity</string>
    <string name="category_maps">Maps and travel</string>
    <string name="category_other">Other apps</string>
</resources>
