import pytest
from pydantic import TypeAdapter, ValidationError

from nyas.media.markdown import MAX_FILE_KEYS, Markdown, find_file_keys

FILE_KEY = "0123456789abcdef" * 2


@pytest.mark.parametrize(
    "markdown",
    [
        f"![Lamp](media:{FILE_KEY})",
        f'![Lamp](<media:{FILE_KEY}> "A lit lamp")',
        f"![Lamp][1]\n\n[1]: media:{FILE_KEY}",
    ],
)
def test_file_key_is_found_in_each_image_syntax(markdown):
    assert find_file_keys(markdown) == {FILE_KEY}


def test_external_image_has_no_file_key():
    assert find_file_keys(f"![Lamp](https://example.org/{FILE_KEY}.jpg)") == set()


def test_markdown_keeps_surrounding_whitespace():
    assert TypeAdapter(Markdown).validate_python("    verse\n\n") == "    verse\n\n"


def test_markdown_with_a_nul_character_is_refused():
    with pytest.raises(ValidationError, match="string_pattern_mismatch"):
        TypeAdapter(Markdown).validate_python("a\x00")


def test_markdown_with_too_many_files_is_refused():
    markdown = "".join(f"![](media:{index:032x})" for index in range(MAX_FILE_KEYS + 1))

    with pytest.raises(ValidationError, match="too_many_files"):
        TypeAdapter(Markdown).validate_python(markdown)
