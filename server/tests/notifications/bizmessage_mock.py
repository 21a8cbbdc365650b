"""A loopback BizMessage server that reproduces the provider's documented behaviour."""

import json
import re
from uuid import uuid4

from werkzeug import Response

from danji.notifications.bizmessage.settings import BizMessageSettings

CLIENT_ID = "example-client"
CLIENT_SECRET = "example-secret"
SENDER_KEY = "0000000000000000000000000000000000000001"


def build_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


class BizMessageMock:
    def __init__(self, server):
        self.variables = {
            "BIZMESSAGE_BASE_URL": f"http://127.0.0.1:{server.port}",
            "BIZMESSAGE_CLIENT_ID": CLIENT_ID,
            "BIZMESSAGE_CLIENT_SECRET": CLIENT_SECRET,
            "BIZMESSAGE_SENDER_KEY": SENDER_KEY,
            "BIZMESSAGE_SENDER_NUMBER": "0200000002",
            "BIZMESSAGE_TEMPLATE_CATEGORY_CODE": "001001",
            "BIZMESSAGE_TIMEOUT_SECONDS": "120",
        }
        self.settings = BizMessageSettings(**self.variables)
        self.tokens = {}
        self.templates = {}
        self.messages = []
        self.results = []
        self.report_groups = {}
        self.kakao_code_by_phone = {}
        # Called after a send is recorded. A returned response replaces the default one.
        self.on_send = lambda message: None

        routes = [
            ("POST", r"/(v2|mng/v1)/oauth/token", self.issue_token),
            ("POST", r"/v2/request/([^/]+)/(?:kakao|xms)", self.send_message),
            ("GET", r"/v2/info/message/results", self.list_results),
            ("PUT", r"/v2/info/message/results/complete/([^/]+)", self.complete_results),
            ("POST", r"/mng/v1/template/create", self.create_template),
            ("GET", rf"/mng/v1/template/select/{SENDER_KEY}/([^/]+)", self.select_template),
        ]
        for method, path, handler in routes:
            pattern = re.compile(f"^{path}$")
            server.expect_request(pattern, method).respond_with_handler(
                self.wrap_handler(pattern, handler)
            )

    def wrap_handler(self, pattern, handler):
        def handle_request(request):
            token = request.headers.get("Authorization", "").removeprefix("Bearer ")
            is_authorized = request.path.startswith(self.tokens.get(token, "no api"))
            if handler != self.issue_token and not is_authorized:
                return build_response({"code": "400"}, 401)
            return handler(request, *pattern.match(request.path).groups())

        return handle_request

    def add_template(self, code, content, status="O"):
        self.templates[code] = {"templateContent": content, "kepStatus": status}

    def issue_token(self, request, api):
        is_valid = (
            request.headers.get("Authorization") == f"Basic {CLIENT_ID} {CLIENT_SECRET}"
            and request.form.get("grant_type") == "client_credentials"
        )
        if not is_valid:
            return build_response({"code": "400"}, 401)
        token = uuid4().hex
        self.tokens[token] = f"/{api}/"
        return build_response({"access_token": token, "token_type": "bearer", "expires_in": 21600})

    def send_message(self, request, cid):
        message = request.get_json()
        is_alimtalk = message["message_type"] == "AT"
        if is_alimtalk and message["template_code"] not in self.templates:
            return build_response({"code": "410", "result": {"detail_code": "ERR41001"}})

        # A repeated cid is not rejected: it sends again.
        self.messages.append(message)
        code = self.get_kakao_code(message) if is_alimtalk else self.get_sms_code(message)
        self.results.append(
            {
                "cid": cid,
                "status_code": "API_200" if code == "0000" else "API_510",
                "kko_status_code" if is_alimtalk else "sms_status_code": code,
            }
        )
        return self.on_send(message) or build_response({"code": "100", "cid": cid})

    def get_kakao_code(self, message):
        template = self.templates[message["template_code"]]
        literals = re.split(r"#\{\w+\}", template["templateContent"])
        if template["kepStatus"] != "O":
            return "3015"
        if len(message["message"]) > 1000:
            return "3014"
        if not re.fullmatch(".*".join(map(re.escape, literals)), message["message"], re.DOTALL):
            return "3016"
        return self.kakao_code_by_phone.get(message["phone_number"], "0000")

    def get_sms_code(self, message):
        try:
            byte_count = len(message["message"].encode("euc_kr"))
        except UnicodeEncodeError:
            return "unencodable"
        max_byte_count = 90 if message["message_type"] == "SM" else 2000
        return "0000" if byte_count <= max_byte_count else "too_long"

    def list_results(self, request):
        group_number = uuid4().hex
        rows = self.report_groups[group_number] = list(self.results)
        return build_response({"report_group_no": group_number, "results": rows})

    def complete_results(self, request, group_number):
        if group_number not in self.report_groups:
            return build_response({"code": "410"})
        for row in self.report_groups.pop(group_number):
            if row in self.results:
                self.results.remove(row)
        return build_response({"code": "200"})

    def create_template(self, request):
        template = request.get_json()
        if template["templateCode"] in self.templates or len(template["templateCode"]) > 30:
            return build_response({"code": "API_410", "message": "invalid templateCode"})
        self.add_template(template["templateCode"], template["templateContent"], status="I")
        return build_response({"code": "API_200"})

    def select_template(self, request, code):
        template = self.templates.get(code)
        return build_response({"code": "API_200" if template else "API_410", "data": template})
