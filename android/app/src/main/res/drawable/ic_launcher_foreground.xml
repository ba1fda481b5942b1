<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="54" android:translateY="51" android:scaleX="0.27" android:scaleY="0.27">
        <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="5"
            android:pathData="M-2 0 L2 0 L8 283 L-8 283 Z" />
        <group android:rotation="15">
            <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="5"
                android:pathData="M-1.6 -3 L-2.4 -22 L-0.6 -100 L0.6 -100 L6.4 -32 Q7.6 -20 1.8 -8 L1.6 -3 Z" />
        </group>
        <group android:rotation="135">
            <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="5"
                android:pathData="M-1.6 -3 L-2.4 -22 L-0.6 -100 L0.6 -100 L6.4 -32 Q7.6 -20 1.8 -8 L1.6 -3 Z" />
        </group>
        <group android:rotation="255">
            <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="5"
                android:pathData="M-1.6 -3 L-2.4 -22 L-0.6 -100 L0.6 -100 L6.4 -32 Q7.6 -20 1.8 -8 L1.6 -3 Z" />
        </group>
        <path android:fillColor="#FFFFFF" android:strokeColor="#FFFFFF" android:strokeLineJoin="round" android:strokeWidth="5"
            android:pathData="M-6.5 0 a6.5 6.5 0 1 0 13 0 a6.5 6.5 0 1 0 -13 0" />
    </group>
</vector>
