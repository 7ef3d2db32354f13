<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="25" android:translateY="25" android:scaleX="0.4833" android:scaleY="0.4833">
        <path
            android:pathData="M54 6.3 A54 54 0 0 1 66 113.7 A54 54 0 0 1 54 6.3 C64 10 71.9 18 72.6 29.5 C72.8 33 71.4 36.5 72.2 40.5 C73.3 46 78 51.5 82 56 C84.8 59.2 83 62 78.3 63.8 C75.3 65 75.8 68 78 70.8 C79.8 73.2 77.3 75.2 72.5 75.9 C77.3 77.2 78 80.3 75.2 82.3 C72.5 84.2 72 86 72.4 89 C73.2 95 69 98.3 62 98 C53 97.6 47.5 102.5 45.5 112 M47 45.5 C51 50.5 58.5 51.5 64 48"
            android:strokeWidth="4.00"
            android:strokeLineCap="round"
            android:strokeLineJoin="round">
            <aapt:attr name="android:strokeColor">
                <gradient
                    android:type="linear"
                    android:startColor="#f2a0ae" android:startX="0" android:startY="0"
                    android:endColor="#f9c79b" android:endX="120" android:endY="120" />
            </aapt:attr>
        </path>
    </group>
</vector>
