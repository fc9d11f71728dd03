<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:accessibilityPaneTitle="@string/shield_title"
    android:background="@color/background"
    android:orientation="vertical">

    <!-- Only the text scrolls, so that both buttons stay visible in a small window and with large text. -->
    <ScrollView
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:fillViewport="true">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:gravity="center_vertical"
            android:orientation="vertical">

            <ImageView
                android:id="@+id/shield_illustration"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:foreground="@drawable/landscape_fade"
                android:importantForAccessibility="no"
                android:scaleType="centerCrop"
                android:src="@drawable/landscape" />

            <LinearLayout
                android:id="@+id/shield_text_group"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:gravity="center_horizontal"
                android:orientation="vertical"
                android:paddingVertical="8dp">

                <TextView
                    android:id="@+id/shield_title"
                    style="@style/DisplayText"
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:accessibilityHeading="true"
                    android:breakStrategy="balanced"
                    android:gravity="center"
                    android:text="@string/shield_title" />

                <TextView
                    android:id="@+id/shield_goal"
                    style="@style/BodyText"
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:layout_marginTop="@dimen/gap"
                    android:gravity="center" />

                <TextView
                    android:id="@+id/shield_open_count"
                    style="@style/CaptionText"
                    android:layout_width="wrap_content"
                    android:layout_height="wrap_content"
                    android:layout_marginTop="20dp"
                    android:background="@drawable/open_count_chip"
                    android:drawablePadding="6dp"
                    android:gravity="center"
                    android:paddingHorizontal="@dimen/gap"
                    android:paddingVertical="7dp"
                    android:textColor="@color/open_count_text" />
            </LinearLayout>
        </LinearLayout>
    </ScrollView>

    <LinearLayout
        android:id="@+id/shield_button_group"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="vertical"
        android:paddingTop="@dimen/gap"
        android:paddingBottom="24dp">

        <Button
            android:id="@+id/shield_start"
            style="@style/PrimaryButton"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:text="@string/shield_start" />

        <Button
            android:id="@+id/shield_close"
            style="@style/TextButton"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="8dp"
            android:text="@string/shield_close"
            android:textColor="@color/text_secondary" />
    </LinearLayout>
</LinearLayout>
