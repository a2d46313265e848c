export { MembersSheet as default } from "@/components/lists/members-sheet";
