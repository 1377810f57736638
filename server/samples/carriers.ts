/* Who flies from where in the sample world. Model-made, and only meant to look familiar. A code given twice flies more. */
import { directory } from "@flight-planner/core/reference/bundled";

import type { Station } from "./network";

/** Reads entries such as "DE:LH,EW". Airlines that the reference data lacks are left out. */
function tableOf(text: string): Map<string, string[]> {
	const entries = text.trim().split(/\s+/);
	return new Map(
		entries.map((entry) => {
			const [place = "", codes = ""] = entry.split(":");
			return [place, codes.split(",").filter((code) => directory.airline(code))];
		}),
	);
}

/** The first of a country's airlines is the one that flies its long routes. */
const BY_COUNTRY = `
	AE:EK,FZ,G9 AF:RQ AL:W4 AM:3F AO:DT AR:AR,AR,FO AT:OS AU:QF,QF,VA,JQ AZ:J2 BD:BG,BS BE:SN BG:FB BH:GF BN:BI BO:OB
	BR:LA,G3,AD BS:UP BT:KB BW:BP BY:B2 BZ:9N CA:AC,AC,WS,PD CD:BU CH:LX CI:HF CL:LA,H2,JA CM:QC
	CN:CA,MU,CZ,HU,ZH,MF,3U,9C,HO,SC CO:AV,AV,P5 CR:RZ CU:CU CV:VR CY:CY CZ:QS DE:LH,EW DK:SK,D8 DO:DM DZ:AH EC:AV EE:BT
	EG:MS ES:IB,VY,VY,UX ET:ET FI:AY FJ:FJ FO:RC FR:AF,AF,TO GB:BA,U2,U2,LS GE:A9 GH:AW GL:GL GR:A3,A3,GQ HK:CX,CX,UO
	HR:OU HU:W6 ID:GA,JT,QG,ID IE:EI,FR IL:LY IN:AI,6E,6E,IX IQ:IA IR:IR,W5 IS:FI IT:AZ,FR,W4 JO:RJ JP:NH,JL,MM,BC KE:KQ
	KG:K9 KH:K6 KP:JS KR:KE,OZ,7C,TW KW:KU,J9 KY:KX KZ:KC,DV LA:QV LB:ME LK:UL LT:BT LU:LG LV:BT LY:8U MA:AT MD:5F ME:4O
	MG:MD MM:UB MN:OM MO:NX MT:KM MU:MK MV:Q2 MX:AM,Y4,VB MY:MH,AK,AK MZ:TM NC:SB NG:P4 NL:KL,KL,HV NO:SK,DY,WF NP:RA,U4
	NZ:NZ OM:WY,OV PA:CM PE:LA,H2 PF:VT PG:PX PH:PR,5J PK:PK PL:LO,LO,W6 PT:TP,TP,FR QA:QR RE:UU RO:RO,W4 RS:JU
	RU:SU,S7,U6,DP,UT RW:WB SA:SV,XY SB:IE SC:HM SE:SK,SK,D8 SG:SQ,SQ,TR SN:HC SR:PY TG:KP TH:TG,FD,PG,SL TJ:SZ TM:T5
	TN:TU TR:TK,PC,VF TT:BW TW:CI,BR TZ:TC,PW UG:UR US:UA,AA,DL,WN UZ:HY VE:V0 VN:VN,VJ VU:NF YE:IY ZA:SA,FA,4Z ZW:UM`;

/** Airports whose airlines differ from their country's. */
const BY_HUB = `
	ATL:DL,DL,DL,WN DTW:DL MSP:DL SLC:DL JFK:DL,B6,AA LGA:DL,AA BOS:B6,DL FLL:B6 DFW:AA CLT:AA MIA:AA PHL:AA DCA:AA
	PHX:AA,WN ORD:UA,AA DEN:UA,WN,F9 IAH:UA EWR:UA SFO:UA IAD:UA LAX:DL,UA,AA SEA:AS,AS,DL PDX:AS ANC:AS HNL:HA MDW:WN
	DAL:WN HOU:WN BWI:WN YYC:WS LHR:BA,BA,BA LCY:BA LGW:BA,U2,U2 STN:FR LTN:U2,W9 FRA:LH MUC:LH CDG:AF ORY:TO,AF AMS:KL
	MAD:IB,IB,UX BCN:VY FCO:AZ BGY:FR CRL:FR IST:TK SAW:PC,VF DXB:EK,EK,FZ AUH:EY SHJ:G9 PEK:CA,CA,HU PKX:CZ,MU PVG:MU,MU,HO
	SHA:MU,FM CAN:CZ SZX:ZH,CZ XMN:MF CTU:CA,3U HND:NH,JL BKK:TG,PG DMK:FD,SL SVO:SU DME:S7,U6 WAW:LO`;

/** The countries that send holiday charters, and the airlines that fly them. */
const CHARTERS = `
	AT:OS BE:TB CA:TS CH:WK CZ:QS DE:DE,X3 DK:DK,JP EE:GW FI:AY FR:TO GB:BY,LS HU:QS IE:BY IL:IZ IT:NO KZ:DV LT:GW LU:LG
	LV:BT NL:OR,CD NO:DK PL:E4,RR,QS RO:A2 RS:JU RU:ZF SE:DK,6B SK:QS US:SY`;

export function homeCarriers(): Record<"scheduled" | "charter", (station: Station) => string[]> {
	const [countries, hubs, charters] = [tableOf(BY_COUNTRY), tableOf(BY_HUB), tableOf(CHARTERS)];
	const scheduled = ({ id, countryCode }: Station) =>
		(hubs.get(id)?.length ? hubs.get(id) : countries.get(countryCode)) ?? [];
	return {
		scheduled,
		charter: ({ countryCode }) => charters.get(countryCode) ?? [],
	};
}

/** Airlines of one alliance sell each other's flights. */
const ALLIANCES = [
	"LH UA AC NH SQ TK LX OS SN TP LO A3 NZ AI CA TG AV CM ET MS BR OU",
	"AF KL DL KE AM VS SK UX MU CI GA VN SV KQ AR RO ME MF",
	"BA AA IB AY QF CX JL QR AS MH RJ AT UL WY FJ",
].map((members) => members.split(" "));

export const alliesOf = (carrierCode: string): string[] =>
	ALLIANCES.find((members) => members.includes(carrierCode))?.filter((member) => member !== carrierCode) ?? [];
