<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:drawable="@drawable/app_mark" android:gravity="center" android:width="108dp" android:height="108dp" />
</layer-list>
