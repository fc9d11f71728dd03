from typing import Any

from rest_framework import serializers

# What JavaScript's String.prototype.trim removes. Python's default set lacks U+FEFF and adds five control characters.
JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


class TrimmedTextField(serializers.CharField):
    """Trims and counts text as the app does, so that both accept the same values."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return data.strip(JAVASCRIPT_WHITESPACE)


class ReflectionRequestSerializer(serializers.Serializer[None]):
    """Lengths count Unicode code points after trimming."""

    goal = TrimmedTextField(min_length=1, max_length=80, help_text="The goal title.")
    deadline = serializers.DateField(help_text="A past date is valid.")
    why = TrimmedTextField(min_length=10, max_length=300)
    effort = serializers.IntegerField(min_value=1, max_value=5, allow_null=True, help_text="Null when unset today.")
    answer1 = TrimmedTextField(min_length=3, max_length=300, help_text="What did you promise yourself today?")
    answer2 = TrimmedTextField(min_length=3, max_length=300, help_text="Will opening this move you toward your goal?")


class ReflectionSerializer(serializers.Serializer[None]):
    text = serializers.CharField(help_text="Plain text that contains the goal title. The app trims it to 120 words.")


class ReflectionReportRequestSerializer(serializers.Serializer[None]):
    text = TrimmedTextField(min_length=1, max_length=1000, help_text="The reflection as the user saw it.")
