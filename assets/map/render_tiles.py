"""Render tiles.pack and tiles.json. CREDITS.md names the data and gives the command."""

import csv
import io
import json
import math
import sys
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from pathlib import Path

import shapefile
import shapely
from PIL import Image, ImageDraw, ImageFont

OUTPUT_DIRECTORY = Path(__file__).parent
PROJECT_DIRECTORY = OUTPUT_DIRECTORY.parents[1]
CITIES_PATH = PROJECT_DIRECTORY / "server/reva/users/cities.csv"
FONT_PATH = (
    PROJECT_DIRECTORY / "node_modules/@expo-google-fonts/heebo/500Medium/Heebo_500Medium.ttf"
)

WEST, SOUTH, EAST, NORTH = 34.2, 29.4, 35.9, 33.4
DATA_BOUNDS = (28, 22, 42, 40)
ZOOM_LEVELS = range(6, 12)
TILE_POINTS = 256
TILE_PIXELS = 512
# Drawn at four pixels per point and then reduced, because Pillow does not antialias shapes.
SCALE = 4
CANVAS_PIXELS = TILE_POINTS * SCALE

WATER, LAND, URBAN, ROAD, ROAD_EDGE, TEXT = (
    "#c9e6ee",
    "#f3f7f1",
    "#dfeee2",
    "#ffffff",
    "#bfd4c4",
    "#35503f",
)
MAJOR_CITY_IDS = [
    "tel-aviv",
    "jerusalem",
    "haifa",
    "beer-sheva",
    "eilat",
    "netanya",
    "ashdod",
    "tiberias",
]
FONT = ImageFont.truetype(FONT_PATH, 11 * SCALE)

Point = tuple[float, float]


@dataclass(frozen=True)
class Layer:
    shapes: shapely.STRtree
    color: str
    line_width: int = 0


def project_point(lng: float, lat: float, zoom: int) -> Point:
    """Return Web Mercator coordinates in canvas pixels."""
    size = CANVAS_PIXELS * 2**zoom
    return (lng + 180) / 360 * size, (
        1 - math.asinh(math.tan(math.radians(lat))) / math.pi
    ) / 2 * size


def load_shapes(path: Path) -> shapely.STRtree:
    shapes = shapefile.Reader(path).iterShapes(bbox=DATA_BOUNDS)
    clipped = [
        shapely.clip_by_rect(shapely.geometry.shape(item), *DATA_BOUNDS) for item in shapes if item
    ]
    return shapely.STRtree(shapely.get_parts(clipped))


def load_layers(data_directory: Path) -> list[Layer]:
    land = load_shapes(data_directory / "gshhs/f/GSHHS_f_L1.shp")
    sea = shapely.box(*DATA_BOUNDS).difference(
        shapely.union_all(shapely.make_valid(land.geometries))
    )

    def load_land_shapes(name: str) -> shapely.STRtree:
        shapes = load_shapes(data_directory / f"natural_earth/cultural/ne_10m_{name}.shp")
        return shapely.STRtree(shapely.get_parts(shapely.difference(shapes.geometries, sea)))

    roads = load_land_shapes("roads")
    return [
        Layer(land, LAND),
        Layer(load_land_shapes("urban_areas"), URBAN),
        Layer(load_shapes(data_directory / "gshhs/f/GSHHS_f_L2.shp"), WATER),
        Layer(roads, ROAD_EDGE, line_width=14),
        Layer(roads, ROAD, line_width=8),
    ]


def position_labels(zoom: int) -> dict[str, Point]:
    """Return the labels that fit without overlap, major cities first."""
    cities = {row["id"]: row for row in csv.DictReader(CITIES_PATH.read_text().splitlines())}
    labels: dict[str, Point] = {}
    for city in (cities[city_id] for city_id in [*MAJOR_CITY_IDS, *cities]):
        x, y = project_point(float(city["lng"]), float(city["lat"]), zoom)
        if all(
            abs(x - other_x) > 76 * SCALE or abs(y - other_y) > 34 * SCALE
            for other_x, other_y in labels.values()
        ):
            labels[f"{city['name_he']}\n{city['name']}"] = (x, y)
    return labels


def render_tile(layers: list[Layer], zoom: int, column: int, row: int) -> bytes:
    left, top = column * CANVAS_PIXELS, row * CANVAS_PIXELS
    image = Image.new("RGB", (CANVAS_PIXELS, CANVAS_PIXELS), WATER)
    draw = ImageDraw.Draw(image)
    bounds = (
        *get_corner(zoom, column - 0.1, row + 1.1),
        *get_corner(zoom, column + 1.1, row - 0.1),
    )
    for layer in layers:
        shapes = layer.shapes.geometries[layer.shapes.query(shapely.box(*bounds))]
        for part in shapely.get_parts(shapely.clip_by_rect(shapes, *bounds)):
            outline = shapely.get_coordinates(
                part if layer.line_width else shapely.get_exterior_ring(part)
            )
            points = [
                (x - left, y - top) for x, y in (project_point(*point, zoom) for point in outline)
            ]
            if layer.line_width:
                draw.line(
                    points, layer.color, round(layer.line_width * (zoom - 4) / 6), joint="curve"
                )
            elif points:
                draw.polygon(points, layer.color)
    for text, (x, y) in position_labels(zoom).items():
        draw.text(
            (x - left, y - top),
            text,
            TEXT,
            FONT,
            "mm",
            align="center",
            spacing=-4,
            stroke_width=5,
            stroke_fill=LAND,
        )
    output = io.BytesIO()
    image.reduce(CANVAS_PIXELS // TILE_PIXELS).quantize(48).save(output, "PNG", optimize=True)
    return output.getvalue()


def get_corner(zoom: int, column: float, row: float) -> Point:
    """Return the longitude and latitude of a tile's north-west corner."""
    return column / 2**zoom * 360 - 180, math.degrees(
        math.atan(math.sinh(math.pi * (1 - 2 * row / 2**zoom)))
    )


def list_tiles() -> Iterator[tuple[int, int, int]]:
    """Cover the bounds, plus what a phone shows when it is centred on their edge."""
    for zoom in ZOOM_LEVELS:
        left, top = (int(value / CANVAS_PIXELS) for value in project_point(WEST, NORTH, zoom))
        right, bottom = (int(value / CANVAS_PIXELS) for value in project_point(EAST, SOUTH, zoom))
        yield from product([zoom], range(left - 1, right + 2), range(top - 2, bottom + 3))


def write_tile_pack(data_directory: Path) -> None:
    layers = load_layers(data_directory)
    pack = bytearray()
    byte_ranges = {}
    for zoom, column, row in list_tiles():
        start = len(pack)
        pack += render_tile(layers, zoom, column, row)
        byte_ranges[f"{zoom}-{column}-{row}"] = [start, len(pack)]
    (OUTPUT_DIRECTORY / "tiles.pack").write_bytes(pack)
    (OUTPUT_DIRECTORY / "tiles.json").write_text(json.dumps(byte_ranges) + "\n")


if __name__ == "__main__":
    write_tile_pack(Path(sys.argv[1]))
