export { PhoneScreen as default } from "@/components/accounts/sign-in/phone-screen";
