<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/icon.svg, scaled to the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:fillColor="#fbbf24"
            android:pathData="M50 16C57 25 62.5 33 62.5 40.5A12.5 12.5 0 0 1 37.5 40.5C37.5 33 43 25 50 16Z" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M20 59H80C79 72 66 81 50 81C34 81 21 72 20 59Z" />
    </group>
</vector>
