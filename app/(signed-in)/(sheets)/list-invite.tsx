export { InviteSheet as default } from "@/components/lists/invite-sheet";
