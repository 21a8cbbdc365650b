<resources>

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@android:color/white</item>
        <!-- The text cursor and the date and time pickers. -->
        <item name="colorAccent">@color/accent_fill</item>
    </style>

    <!-- Android 12 and later ignore this background and show the launcher icon instead. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>
