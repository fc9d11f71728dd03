<!-- Both icons include the gap to the label, because CheckedTextView has no attribute for it. -->
<selector xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/ic_checked" android:state_checked="true" />
    <item android:drawable="@drawable/ic_unchecked" />
</selector>
