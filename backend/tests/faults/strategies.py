"""Hypothesis strategies for malformed input."""

from urllib.parse import quote

from hypothesis import strategies as st

EDGE_CASES = ["", "\0", "\ud800", "\n", "..", "%", "-1", "9" * 30, "x" * 6000]

# Unlike the default alphabet, this one has lone surrogates.
texts = st.sampled_from(EDGE_CASES) | st.text(st.characters(), max_size=30)
url_components = texts.map(lambda text: quote(text, safe="", errors="surrogatepass"))
header_values = st.binary(max_size=60)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(texts, values, max_size=3),
    max_leaves=5,
)


@st.composite
def mutate_json(draw, value):
    """Return `value` with one part, at any depth, replaced, removed or added."""
    if not value or not isinstance(value, dict | list):
        return draw(json_values)
    if isinstance(value, list):
        return [draw(mutate_json(value[0]) | json_values), *value[1:]]
    key = draw(st.sampled_from(list(value)))
    match draw(st.sampled_from(["mutate", "replace", "remove", "add"])):
        case "mutate":
            return value | {key: draw(mutate_json(value[key]))}
        case "replace":
            return value | {key: draw(json_values)}
        case "remove":
            return {name: item for name, item in value.items() if name != key}
        case "add":
            return value | {draw(texts): draw(json_values)}


@st.composite
def mutate_bytes(draw, content):
    """Return `content` with one slice replaced."""
    start = draw(st.integers(0, len(content)))
    length = draw(st.sampled_from([0, 1, 2, 8, len(content)]))
    return content[:start] + draw(st.binary(max_size=8)) + content[start + length :]
