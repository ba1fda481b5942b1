<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="@color/hero_start" android:endColor="@color/hero_end" />
</shape>
