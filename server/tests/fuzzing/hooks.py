"""Loaded by the Schemathesis process. Steers generated requests past the 401, 404 and 429."""

import ipaddress
import json
import os
import re
import zlib
from pathlib import Path

import schemathesis

FIXTURES = json.loads(Path(os.environ["FUZZ_FIXTURES_PATH"]).read_text())
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
FILE_KEY_PATTERN = re.compile(r"[0-9a-f]{32}")
# The range reserved for documentation. These go in X-Forwarded-For only.
CLIENT_NETWORKS = ipaddress.ip_network("2001:db8::/32").subnets(new_prefix=64)


@schemathesis.hook
def before_call(context, case, kwargs):
    is_ending_session = case.path.startswith("/auth/s") and case.method.upper() != "GET"
    token = FIXTURES["disposableToken" if is_ending_session else "token"]
    case.headers["Authorization"] = f"Bearer {token}"
    case.headers["X-Forwarded-For"] = str(next(CLIENT_NETWORKS).network_address)
    replace_references(case.path_parameters, id_path=case.path.partition("/{")[0])
    replace_references(case.query)
    replace_references(case.body)


def replace_references(values, id_path=None):
    """Replace three in four well-formed ids, file keys and dates with ones that the data has."""
    for name, value in values.items() if isinstance(values, dict) else ():
        if not isinstance(value, str):
            continue
        candidates = None
        if FILE_KEY_PATTERN.fullmatch(value):
            candidates = FIXTURES["fileKeys"]
        elif DATE_PATTERN.match(value):
            candidates = [day + value[len(day) :] for day in FIXTURES["dates"]]
        elif UUID_PATTERN.fullmatch(value):
            path = id_path if name == "id" else f"/{name.removesuffix('Id')}s"
            candidates = FIXTURES["idsByPath"].get(path)
        elif name in FIXTURES["valuesByField"]:
            candidates = FIXTURES["valuesByField"][name]
        if candidates and (checksum := zlib.crc32(value.encode())) % 4:
            values[name] = candidates[checksum // 4 % len(candidates)]
