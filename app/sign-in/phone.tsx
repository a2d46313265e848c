export { PhoneScreen as default } from "@/components/sign-in/phone-screen";
