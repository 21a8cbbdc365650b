<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@android:color/white" />
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <corners android:radius="27dp" />
            <gradient android:startColor="@color/accent" android:endColor="@color/gradient_end" />
        </shape>
    </item>
    <item android:width="54dp" android:height="54dp" android:gravity="center" android:drawable="@drawable/ic_notification" />
</layer-list>
