<?xml version="1.0" encoding="utf-8"?>
<!-- Padded to the safe zone of both the adaptive icon and the splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1480"
    android:viewportHeight="1480">
    <group android:translateX="228" android:translateY="216">
        <path android:pathData="@string/logo_tower_path" android:fillColor="@color/on_accent" />
        <path android:pathData="@string/logo_hanger_and_clapper_path" android:fillColor="@color/on_accent" />
        <path
            android:pathData="@string/logo_bell_path"
            android:fillColor="@color/on_accent"
            android:strokeColor="@color/on_accent"
            android:strokeLineJoin="round"
            android:strokeWidth="12.4" />
    </group>
</vector>
