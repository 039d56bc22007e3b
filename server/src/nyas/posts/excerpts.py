import textwrap

from markdown_it import MarkdownIt

MAX_EXCERPT_LENGTH = 160
# Bounds the parsing time, which a request spends on the event loop.
PARSED_PREFIX_LENGTH = 1000

PARSER = MarkdownIt("js-default")


def build_excerpt(markdown: str) -> str:
    """Return the opening words of `markdown` as one line, without markup or pictures."""
    fragments = []
    for block in PARSER.parse(markdown[:PARSED_PREFIX_LENGTH]):
        for token in block.children or ():
            if token.type in ("text", "code_inline"):
                fragments.append(token.content)
            elif token.type in ("softbreak", "hardbreak"):
                fragments.append(" ")
        fragments.append(" ")
    return textwrap.shorten("".join(fragments), MAX_EXCERPT_LENGTH, placeholder="…")
