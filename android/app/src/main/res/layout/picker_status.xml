<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/picker_status"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@color/background"
    android:fillViewport="true">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:orientation="vertical"
        android:paddingHorizontal="32dp"
        android:paddingVertical="@dimen/screen_margin">

        <ProgressBar
            android:id="@+id/picker_status_progress"
            android:layout_width="36dp"
            android:layout_height="36dp"
            android:importantForAccessibility="no" />

        <ImageView
            android:id="@+id/picker_status_icon"
            android:layout_width="56dp"
            android:layout_height="56dp"
            android:background="@drawable/icon_tile"
            android:importantForAccessibility="no"
            android:scaleType="center"
            android:src="@drawable/ic_search" />

        <TextView
            android:id="@+id/picker_status_title"
            style="@style/TitleText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="20dp"
            android:accessibilityLiveRegion="polite"
            android:gravity="center" />

        <TextView
            android:id="@+id/picker_status_message"
            style="@style/BodyText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="8dp"
            android:gravity="center" />

        <Button
            android:id="@+id/picker_status_retry"
            style="@style/TextButton"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_marginTop="@dimen/gap"
            android:text="@string/picker_retry" />
    </LinearLayout>
</ScrollView>
