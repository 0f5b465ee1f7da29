<!-- The shapes of src/assets/images/app-icon.svg, with the doorway cut out of the tower. -->
<resources>
    <string name="logo_tower_path" translatable="false">M495.8,150.3 a24,24 0 0 1 32.4,0 L808.2,406.3 A24,24 0 0 1 816,424 V816 a24,24 0 0 1 -24,24 H656 V536 a144,144 0 0 0 -288,0 V840 H232 a24,24 0 0 1 -24,-24 V424 a24,24 0 0 1 7.8,-17.7 Z</string>
    <string name="logo_bell_path" translatable="false">M412.8,680.4 c31,-37.2 24.8,-86.8 31,-124 a68.2,68.2 0 0 1 136.4,0 c6.2,37.2 0,86.8 31,124 Z</string>
    <string name="logo_hanger_and_clapper_path" translatable="false">M502.7,389 h18.6 v105.4 h-18.6 Z M481,705.2 a31,31 0 0 0 62,0 Z</string>
</resources>
