<?xml version="1.0" encoding="utf-8"?>
<!-- Android draws only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="768"
    android:viewportHeight="768">
    <group android:translateX="-128" android:translateY="-108">
        <path android:pathData="@string/logo_tower_path" android:fillColor="@android:color/white" />
        <path android:pathData="@string/logo_hanger_and_clapper_path" android:fillColor="@android:color/white" />
        <path
            android:pathData="@string/logo_bell_path"
            android:fillColor="@android:color/white"
            android:strokeColor="@android:color/white"
            android:strokeLineJoin="round"
            android:strokeWidth="12.4" />
    </group>
</vector>
