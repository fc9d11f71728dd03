import pytest

from dev.sample_requests import REFLECTION_REQUEST
from reflections.serializers import ReflectionRequestSerializer

LENGTH_LIMITS = [("goal", 1, 80), ("why", 10, 300), ("answer1", 3, 300), ("answer2", 3, 300)]


def get_invalid_fields(**fields):
    serializer = ReflectionRequestSerializer(data=REFLECTION_REQUEST | fields)
    serializer.is_valid()
    return list(serializer.errors)


@pytest.mark.parametrize(("field_name", "min_length", "max_length"), LENGTH_LIMITS)
class TestTextLength:
    def test_accepts_the_minimum(self, field_name, min_length, max_length):
        assert get_invalid_fields(**{field_name: "a" * min_length}) == []

    def test_counts_the_maximum_in_code_points(self, field_name, min_length, max_length):
        assert get_invalid_fields(**{field_name: "🎓" * max_length}) == []

    def test_rejects_one_below_the_minimum_after_trimming(self, field_name, min_length, max_length):
        assert get_invalid_fields(**{field_name: f"  {'a' * (min_length - 1)}\n"}) == [field_name]

    def test_rejects_one_above_the_maximum(self, field_name, min_length, max_length):
        assert get_invalid_fields(**{field_name: "a" * (max_length + 1)}) == [field_name]


@pytest.mark.parametrize("character", [" ", "\n", "\u00a0", "\u2003", "\u3000", "\ufeff"])
def test_trims_the_whitespace_that_javascript_trims(character):
    assert get_invalid_fields(goal=f"{character}{'a' * 80}{character}") == []


@pytest.mark.parametrize("character", ["\x1c", "\x85", "\u200b"])
def test_keeps_the_characters_that_javascript_keeps(character):
    assert get_invalid_fields(answer2=f"No{character}") == []


@pytest.mark.parametrize("value", [None, 12345, True, ["text"], "null\x00byte", "lone \ud83d surrogate"], ids=ascii)
def test_rejects_an_answer_that_is_not_valid_text(value):
    assert get_invalid_fields(answer1=value) == ["answer1"]


@pytest.mark.parametrize("effort", [None, 1, 5])
def test_accepts_effort(effort):
    assert get_invalid_fields(effort=effort) == []


@pytest.mark.parametrize("effort", [0, 6, 2.5, True, "high"])
def test_rejects_effort(effort):
    assert get_invalid_fields(effort=effort) == ["effort"]


def test_accepts_a_past_deadline():
    assert get_invalid_fields(deadline="2001-01-01") == []


@pytest.mark.parametrize("deadline", [None, "tomorrow", "2030-02-30", "2030-06-30T10:00:00Z"])
def test_rejects_deadline(deadline):
    assert get_invalid_fields(deadline=deadline) == ["deadline"]
