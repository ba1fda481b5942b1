<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <group android:translateX="12" android:translateY="9.6" android:scaleX="0.082" android:scaleY="0.082">
        <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="14"
            android:pathData="M-2 0 L2 0 L5.5 165 L-5.5 165 Z" />
        <group android:rotation="15">
            <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="14"
                android:pathData="M-1.6 -3 L-2.4 -22 L-0.6 -100 L0.6 -100 L6.4 -32 Q7.6 -20 1.8 -8 L1.6 -3 Z" />
        </group>
        <group android:rotation="135">
            <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="14"
                android:pathData="M-1.6 -3 L-2.4 -22 L-0.6 -100 L0.6 -100 L6.4 -32 Q7.6 -20 1.8 -8 L1.6 -3 Z" />
        </group>
        <group android:rotation="255">
            <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="14"
                android:pathData="M-1.6 -3 L-2.4 -22 L-0.6 -100 L0.6 -100 L6.4 -32 Q7.6 -20 1.8 -8 L1.6 -3 Z" />
        </group>
        <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="14"
            android:pathData="M-6.5 0 a6.5 6.5 0 1 0 13 0 a6.5 6.5 0 1 0 -13 0" />
    </group>
</vector>
