from dataclasses import dataclass

BLACK = "#12131a"
WHITE = "#f7f5ef"


@dataclass(frozen=True)
class Palette:
    wall: str
    pattern: str
    accent: str
    mat: str
    text: str
    highlight: str
    uniform: str


PALETTES = (
    Palette("#0d2149", "#16336b", "#ffc531", "#1c56b8", WHITE, "#ffc531", "#2f6fed"),
    Palette("#d92b2b", "#e8463a", "#ffb347", "#7d1220", WHITE, "#ffe14d", "#2b2e3d"),
    Palette("#07332f", "#0d4a43", "#35e0a1", "#12796a", WHITE, "#5cf2b8", "#ff6b4a"),
    Palette("#ffcf26", "#ffde63", "#ff7a1a", "#27304f", BLACK, "#c81d25", "#2559d6"),
    Palette("#2b1055", "#3f1a78", "#ff5c9e", "#5b2bb0", WHITE, "#ff8fbe", "#16b8c9"),
    Palette("#17181d", "#252730", "#ff5a2b", "#3b3f4d", WHITE, "#ff7a45", "#2f6fed"),
    Palette("#1259e0", "#2a70f0", "#6fe3ff", "#0a2a78", WHITE, "#d8ff3d", "#e63946"),
    Palette("#f3e7d0", "#e9d6b3", "#f0643c", "#1d6b66", BLACK, "#d23c17", "#22407a"),
    Palette("#430d24", "#5e1533", "#ff9159", "#982243", WHITE, "#ffb37a", "#1f9e8f"),
    Palette("#087f8c", "#1596a3", "#ffd97a", "#0a4450", WHITE, "#ffe28f", "#e8503a"),
    Palette("#1b2a12", "#2a3f1b", "#b8ec3c", "#4a6b26", WHITE, "#ccff4d", "#7a45e0"),
)
